<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.3" android:scaleY="0.3" android:translateX="24.0" android:translateY="35.4">
        <path android:fillColor="#3E9B5C" android:pathData="M98,108Q98,30 70,8L62,58Q70,80 98,108Z" />
        <path android:fillColor="#E3A712" android:pathData="M98,108Q94,38 45,24L37,66Q70,84 98,108Z" />
        <path android:fillColor="#EE6F2D" android:pathData="M98,108Q86,53 25,47L19,83Q70,90 98,108Z" />
        <path android:fillColor="#E0426A" android:pathData="M98,108Q70,74 12,76L10,100Q70,92 98,108Z" />
        <path android:fillColor="#139C9E" android:pathData="M102,108Q102,30 130,8L138,58Q130,80 102,108Z" />
        <path android:fillColor="#3777DB" android:pathData="M102,108Q106,38 155,24L163,66Q130,84 102,108Z" />
        <path android:fillColor="#6553D9" android:pathData="M102,108Q114,53 175,47L181,83Q130,90 102,108Z" />
        <path android:fillColor="#B444C4" android:pathData="M102,108Q130,74 188,76L190,100Q130,92 102,108Z" />
    </group>
</vector>
