<?xml version="1.0" encoding="utf-8"?>
<!-- Only JavaScript names ic_notification, so the resource shrinker finds no reference to it. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
