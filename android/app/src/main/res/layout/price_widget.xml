<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <!-- This block takes the remaining height, so a small widget never clips the price. -->
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/widget_title"
            style="@style/WidgetLine"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:textColor="@color/app_text"
            android:textSize="15sp"
            android:textStyle="bold" />

        <TextView
            android:id="@+id/widget_subtitle"
            style="@style/WidgetLine"
            android:layout_width="match_parent"
            android:layout_height="wrap_content" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_badge"
        style="@style/WidgetLine"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginBottom="2dp"
        android:background="@drawable/widget_badge"
        android:paddingEnd="8dp"
        android:paddingStart="8dp"
        android:textColor="@color/badge_text"
        android:textSize="11sp"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/widget_price_label"
        style="@style/WidgetLine"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:textAllCaps="true"
        android:textSize="11sp" />

    <TextView
        android:id="@+id/widget_price"
        android:layout_width="match_parent"
        android:layout_height="38dp"
        android:autoSizeMaxTextSize="30sp"
        android:autoSizeMinTextSize="12sp"
        android:autoSizeTextType="uniform"
        android:fontFeatureSettings="tnum"
        android:gravity="center_vertical"
        android:maxLines="1"
        android:textColor="@color/app_accent"
        android:textSize="20sp"
        android:textStyle="bold" />
</LinearLayout>
