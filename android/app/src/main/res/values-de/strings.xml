<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="read_action_label">Mit Papertell vorlesen</string>
</resources>
