<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/goline_ground" />
    <foreground android:drawable="@drawable/goline_mark" />
    <monochrome android:drawable="@drawable/goline_mark" />
</adaptive-icon>
