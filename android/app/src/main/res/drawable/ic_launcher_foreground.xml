<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon.svg by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportHeight="108"
    android:viewportWidth="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M52.2,29h3.6a1,1 0,0 1,1 1v5h-5.6v-5a1,1 0,0 1,1 -1zM51.2,36.2h5.6v4.3c0,5.2 5.2,5 5.2,12.5v23a3,3 0,0 1,-3 3h-10a3,3 0,0 1,-3 -3v-23c0,-7.5 5.2,-7.3 5.2,-12.5zM54,55.5l-4.4,4.4v11.1a1,1 0,0 0,1 1h6.8a1,1 0,0 0,1 -1v-11.1zM54,59.4a1.3,1.3 0,0 1,0 2.6a1.3,1.3 0,0 1,0 -2.6z" />
</vector>
