<?xml version="1.0" encoding="utf-8"?>
<!-- Yellow, so that a user with low vision can tell it from the blue launcher icon. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/logo_highlight" />
    <foreground android:drawable="@drawable/ic_shortcut_camera_foreground" />
    <monochrome android:drawable="@drawable/ic_shortcut_camera_foreground" />
</adaptive-icon>
