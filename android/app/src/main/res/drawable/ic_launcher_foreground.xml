<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg, scaled into the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.65"
        android:scaleY="0.65"
        android:translateX="33.2"
        android:translateY="33.2">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M32.08 5.48 A18.69 18.69 0 0 1 58.52 31.92 L31.92 58.52 A18.69 18.69 0 0 1 5.48 32.08 Z M21.82 21.82 L8.52 35.12 A14.39 14.39 0 0 0 28.88 55.48 L42.18 42.18 Z M37.63 19.29 A2.14 2.14 0 0 0 34.57 22.31 L39.87 27.71 A2.14 2.14 0 0 0 43.02 27.62 L52.32 17.02 A2.14 2.14 0 0 0 49.08 14.18 L41.31 23.04 Z" />
    </group>
</vector>
