<?xml version="1.0" encoding="utf-8"?>
<!-- The mark's 100-unit box fills the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path
            android:pathData="M50 16 L79.5 33 V67 L50 84 L20.5 67 V33 Z M37 51 L46.5 60.5 L64 41"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
    </group>
</vector>
