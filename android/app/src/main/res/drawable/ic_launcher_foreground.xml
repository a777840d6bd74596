<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg, scaled to the visible 72 dp of an adaptive icon. -->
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
            android:fillColor="@color/logo_foreground"
            android:pathData="M25,22 h20 l12,12 v35 a5,5 0 0 1 -5,5 H25 a5,5 0 0 1 -5,-5 V27 a5,5 0 0 1 5,-5 z" />
        <path
            android:fillColor="@color/logo_highlight"
            android:pathData="M29,47 h19 a3,3 0 0 1 3,3 v3 a3,3 0 0 1 -3,3 H29 a3,3 0 0 1 -3,-3 v-3 a3,3 0 0 1 3,-3 z" />
        <path
            android:strokeColor="@color/logo_background"
            android:strokeLineCap="round"
            android:strokeWidth="4"
            android:pathData="M29,39 h14 M29,64 h19" />
        <path
            android:strokeColor="@color/logo_foreground"
            android:strokeLineCap="round"
            android:strokeWidth="5"
            android:pathData="M65,40 a13,13 0 0 1 0,17 M73,32 a25,25 0 0 1 0,33" />
    </group>
</vector>
