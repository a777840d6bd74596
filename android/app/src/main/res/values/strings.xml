<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Papertell</string>
    <!-- Shown in the share sheet and in the text-selection menu of other apps. -->
    <string name="read_action_label">Read with Papertell</string>
</resources>
