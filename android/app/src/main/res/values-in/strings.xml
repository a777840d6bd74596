<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Android resolves Indonesian resources by the legacy code "in". -->
    <string name="read_action_label">Baca dengan Papertell</string>
</resources>
