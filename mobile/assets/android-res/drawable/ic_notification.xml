<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="70"
  android:viewportHeight="70">
  <group android:translateX="-14.25" android:translateY="-13">
    <path
      android:pathData="M26.5,39 C31,18 56,17 64,40 M55,37 l9.5,5.5 l4.5,-10"
      android:strokeColor="#FFFFFF"
      android:strokeWidth="5.5"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
    <path
      android:pathData="M21.5,47 h8 a4.5,4.5 0 0 1 4.5,4.5 v20 a4.5,4.5 0 0 1 -4.5,4.5 h-8 a4.5,4.5 0 0 1 -4.5,-4.5 v-20 a4.5,4.5 0 0 1 4.5,-4.5 z"
      android:fillColor="#FFFFFF" />
    <path
      android:pathData="M50.5,50.5 h23 a3.5,3.5 0 0 1 3.5,3.5 v12.5 a3.5,3.5 0 0 1 -3.5,3.5 h-23 a3.5,3.5 0 0 1 -3.5,-3.5 v-12.5 a3.5,3.5 0 0 1 3.5,-3.5 z M44.5,72 h35 a2,2 0 0 1 0,4 h-35 a2,2 0 0 1 0,-4 z"
      android:fillColor="#FFFFFF" />
  </group>
</vector>
