<?xml version="1.0" encoding="utf-8"?>
<!-- The preview in the widget picker. Bars replace the text, so that it suits every language. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="320dp"
  android:height="160dp"
  android:viewportWidth="320"
  android:viewportHeight="160">
  <!-- Background -->
  <path
    android:fillColor="#0A1428"
    android:pathData="M22,0H298A22,22 0 0 1 320,22V138A22,22 0 0 1 298,160H22A22,22 0 0 1 0,138V22A22,22 0 0 1 22,0Z" />
  <!-- Ring and total -->
  <path
    android:strokeColor="#1F2B47"
    android:strokeLineCap="round"
    android:strokeWidth="4"
    android:pathData="M30.8,79.2A30,30 0 1 1 73.2,79.2" />
  <path
    android:strokeColor="#FFF3D0"
    android:strokeLineCap="round"
    android:strokeWidth="4"
    android:pathData="M30.8,79.2A30,30 0 1 1 79.5,69.9" />
  <path
    android:fillColor="#F6F2E8"
    android:pathData="M41.7 68 41.6 67.8Q43.4 67.3 44.7 66.1Q46 65 46.9 63.4Q47.7 61.8 48.1 59.9Q48.5 58.1 48.5 56.1Q48.5 54 48 52.5Q47.6 50.9 46.7 50.1Q45.8 49.3 44.4 49.3Q43.2 49.3 42.4 49.9Q41.6 50.6 41.3 51.7Q40.9 52.8 40.9 54.1Q41 55.4 41.4 56.4Q41.8 57.4 42.5 57.9Q43.3 58.4 44.4 58.4Q45.3 58.4 46 58.1Q46.8 57.7 47.3 57.1L47.4 57.3Q46.8 58.1 45.9 58.6Q45.1 59.1 44.1 59.3Q43.2 59.4 42.3 59.2Q41.4 59 40.7 58.4Q39.9 57.8 39.5 56.8Q39 55.9 39 54.5Q38.9 52.6 39.6 51.3Q40.3 50 41.6 49.3Q42.9 48.5 44.4 48.5Q47.2 48.4 48.8 50.4Q50.4 52.4 50.4 56Q50.4 57.9 49.9 59.9Q49.4 62 48.3 63.7Q47.2 65.5 45.6 66.6Q43.9 67.8 41.7 68ZM54.5 53.1 54 50.1Q54.5 49.6 55.3 49.3Q56.1 48.9 57 48.7Q57.8 48.4 58.7 48.4Q60.4 48.4 61.7 49.1Q63 49.7 63.7 50.8Q64.4 52 64.4 53.6Q64.4 54.9 63.8 56.3Q63.2 57.6 62.3 59Q61.3 60.3 60.2 61.5Q59.1 62.7 58.1 63.7Q57.1 64.7 56.3 65.5H62.3Q63 65.5 63.5 65.3Q64.1 65.1 64.5 64.6Q64.9 64.1 65.3 63.3H65.6L64.3 67H53.7V66.7Q54.6 65.9 55.7 64.7Q56.9 63.5 58 62.1Q59.2 60.7 60.2 59.2Q61.2 57.7 61.8 56.3Q62.4 54.9 62.4 53.7Q62.4 51.6 61.4 50.4Q60.4 49.2 58.7 49.2Q56.8 49.2 55.8 50.2Q54.7 51.2 54.7 53.1Z" />
  <!-- Rating and heading -->
  <path
    android:strokeColor="#DDB05C"
    android:strokeLineCap="round"
    android:strokeWidth="6"
    android:pathData="M32,97h40M105,30h46" />
  <!-- Place -->
  <path
    android:strokeColor="#F6F2E8"
    android:strokeLineCap="round"
    android:strokeWidth="12"
    android:pathData="M108,51h130" />
  <!-- Best hours -->
  <path
    android:strokeColor="#FFF3D0"
    android:strokeLineCap="round"
    android:strokeWidth="7"
    android:pathData="M106,73h170" />
  <!-- Source and part labels -->
  <path
    android:strokeColor="#A3ACC0"
    android:strokeLineCap="round"
    android:strokeWidth="4"
    android:pathData="M105,92h90M20,123h26M93,123h26M166,123h26M239,123h26" />
  <!-- Part bars -->
  <path
    android:strokeColor="#1F2B47"
    android:strokeLineCap="round"
    android:strokeWidth="4"
    android:pathData="M20,136h61M93,136h61M166,136h61M239,136h61" />
  <path
    android:strokeColor="#DDB05C"
    android:strokeLineCap="round"
    android:strokeWidth="4"
    android:pathData="M20,136h61M93,136h51.2M166,136h58.6M239,136h53.7" />
</vector>
