<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/app_background</item>
        <item name="colorAccent">@color/app_accent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen.IconBackground">
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenBackground">@color/app_background</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/brand</item>
    </style>

    <style name="WidgetCard" parent="">
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">14dp</item>
    </style>

    <style name="WidgetLine" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/app_text_secondary</item>
        <item name="android:textSize">12sp</item>
    </style>
</resources>
