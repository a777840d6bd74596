<?xml version="1.0" encoding="utf-8"?>
<!-- A camera, on the same 96-unit grid as the logo. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="@color/logo_background"
            android:fillType="evenOdd"
            android:pathData="M41,23 h14 q2,0 3.2,1.8 L62,31 h8 a7,7 0 0 1 7,7 v25 a7,7 0 0 1 -7,7 H26 a7,7 0 0 1 -7,-7 V38 a7,7 0 0 1 7,-7 h8 l3.8,-6.2 Q39,23 41,23 z M35,49.5 a13,13 0 0 1 26,0 a13,13 0 0 1 -26,0 z M40,49.5 a8,8 0 0 1 16,0 a8,8 0 0 1 -16,0 z" />
    </group>
</vector>
