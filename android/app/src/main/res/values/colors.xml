<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Equal to the light palette in src/theme. -->
    <color name="accent">#0A4AAD</color>
    <color name="screen_background">#F1F5F9</color>

    <!-- Equal to the fills in src/assets/logo.svg. -->
    <color name="logo_background">#0A4AAD</color>
    <color name="logo_foreground">#FFFFFF</color>
    <color name="logo_highlight">#FFD83D</color>
</resources>
