<!-- The bell of assets/icon/app-icon.svg, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2.3"
        android:scaleY="2.3"
        android:translateX="26.4"
        android:translateY="27.4">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M3.262 15.326A1 1 0 0 0 4 17h16a1 1 0 0 0 0.74 -1.673C19.41 13.956 18 12.499 18 8A6 6 0 0 0 6 8c0 4.499 -1.411 5.956 -2.738 7.326z M8.75 10.9l1.9 1.9a0.85 0.85 0 0 0 1.2 0l3.6 -3.6a0.85 0.85 0 0 0 -1.2 -1.2l-3 3l-1.3 -1.3a0.85 0.85 0 0 0 -1.2 1.2z M9.9 18h4.2a0.45 0.45 0 0 1 0.43 0.57a2.62 2.62 0 0 1 -5.06 0a0.45 0.45 0 0 1 0.43 -0.57z" />
    </group>
</vector>
