<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="read_action_label">Lire avec Papertell</string>
</resources>
