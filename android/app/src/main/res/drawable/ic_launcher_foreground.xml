<?xml version="1.0" encoding="utf-8"?>
<!-- The mark from assets/logo.svg, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.6"
        android:scaleY="1.6"
        android:translateX="22"
        android:translateY="22">
        <path
            android:fillColor="@color/brand_navy"
            android:fillType="evenOdd"
            android:pathData="M10 17a10 10 0 1 1 10 10h-3v2.5a3.5 3.5 0 0 1-7 0zM20 13.6a3.4 3.4 0 1 0 0 6.8 3.4 3.4 0 0 0 0-6.8z" />
        <path
            android:fillColor="@color/brand_navy"
            android:pathData="M28 28a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5z" />
    </group>
</vector>
