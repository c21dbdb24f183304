<?xml version="1.0" encoding="utf-8"?>
<!-- Notifee and Play services look these up by name, which the resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification,@array/android_wear_capabilities" />
