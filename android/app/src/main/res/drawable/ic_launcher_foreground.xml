<!-- Made from assets/icon.svg by "npm run phone:icons" -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#f2f6f5" android:fillType="evenOdd" android:pathData="M52.8,39.5 C47,35.2 38.5,34 30.3,35.4 Q29,35.6 29,37 V64.2 Q29,65.6 30.5,65.4 C38.5,64.3 47,65.4 52.8,69.5 Z M39.5,41.5 H42.5 V46.2 H47 V49.2 H42.5 V60 H39.5 V49.2 H35 V46.2 H39.5 Z" />
        <path android:fillColor="#f2f6f5" android:fillType="evenOdd" android:pathData="M55.2,39.5 C61,35.2 69.5,34 77.7,35.4 Q79,35.6 79,37 V64.2 Q79,65.6 77.5,65.4 C69.5,64.3 61,65.4 55.2,69.5 Z M66.2,41.5 H68.4 C68.8,44.6 73.4,45.4 73.4,49.6 C73.4,51 72.9,52.2 72.1,53.2 C72.2,50.2 70.8,48.4 68.4,47.7 V56 C68.4,58.3 66.1,60 63.7,60 C61.8,60 60.5,58.9 60.5,57.4 C60.5,54.7 63.7,52.9 66.2,53.7 Z" />
        <path android:fillColor="#93b5b3" android:fillType="evenOdd" android:pathData="M30.2,68 C39,66.7 47.8,68.2 54,73 C60.2,68.2 69,66.7 77.8,68 Q79,68.2 79,69.4 Q79,71 77.5,70.8 C69,69.7 61.5,71 56,75.2 Q54,76.6 52,75.2 C46.5,71 39,69.7 30.5,70.8 Q29,71 29,69.4 Q29,68.2 30.2,68 Z" />
    </group>
</vector>
