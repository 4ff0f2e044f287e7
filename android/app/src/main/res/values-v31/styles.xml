<resources>
    <!-- From Android 12, the system draws the launch screen from the icon and this color. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
    </style>
</resources>
