<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Equal to the dark palette in src/theme. -->
    <color name="accent">#00E592</color>
    <color name="screen_background">#0D1117</color>
</resources>
