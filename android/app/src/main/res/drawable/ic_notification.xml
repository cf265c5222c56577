<?xml version="1.0" encoding="utf-8"?>
<!-- The mark from assets/logo.svg. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.8"
        android:scaleY="0.8"
        android:translateX="-4"
        android:translateY="-4">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M10 17a10 10 0 1 1 10 10h-3v2.5a3.5 3.5 0 0 1-7 0zM20 13.6a3.4 3.4 0 1 0 0 6.8 3.4 3.4 0 0 0 0-6.8z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M28 28a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5z" />
    </group>
</vector>
