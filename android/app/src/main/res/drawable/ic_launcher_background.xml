<!-- Made from assets/icon.svg by "npm run phone:icons" -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#0f7a72" android:fillType="evenOdd" android:pathData="M0,0 H108 V108 H0 Z" />
    </group>
</vector>
