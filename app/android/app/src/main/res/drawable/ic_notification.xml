<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <group android:translateX="-10" android:translateY="-11.25">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M17 13.5Q32 20 47 13.5V18Q32 24.5 17 18Z M25.5 24H31.2L30 53L18.5 51Z M32.8 24H38.5L45.5 51L34 53Z" />
    </group>
</vector>
