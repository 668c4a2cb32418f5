<resources>
    <!-- From Android 12 the system draws the launch screen, on one colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/brand</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/goline_mark</item>
    </style>
</resources>
