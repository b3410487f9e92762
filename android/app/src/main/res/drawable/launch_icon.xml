<!-- assets/icon/bell-outline.svg at 96 dp, centered in the 288 dp that a splash screen icon has. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="24"
        android:translateY="24">
        <path
            android:pathData="M10.268 21a2 2 0 0 0 3.464 0 M15 8l2 2l4 -4 M16.86 4.482A6 6 0 0 0 6 8c0 4.499 -1.411 5.956 -2.738 7.326 M3.262 15.326A1 1 0 0 0 4 17h16a1 1 0 0 0 0.74 -1.673c-0.531 -0.548 -1.075 -1.109 -1.537 -1.873"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
