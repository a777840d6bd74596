<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="read_action_label">Leer con Papertell</string>
</resources>
