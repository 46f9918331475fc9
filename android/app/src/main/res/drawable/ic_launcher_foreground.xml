<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M29,62a10,10 0 1,0 20,0a10,10 0 1,0 -20,0zM59,62a10,10 0 1,0 20,0a10,10 0 1,0 -20,0z" android:strokeColor="#ffffff" android:strokeWidth="3.5" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M34,62a5,5 0 1,0 10,0a5,5 0 1,0 -10,0zM64,62a5,5 0 1,0 10,0a5,5 0 1,0 -10,0z" android:fillColor="#062e2e" />
        <path android:pathData="M39,45V35H69V45" android:strokeColor="#062e2e" android:strokeWidth="3" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M46.5,35v4M54,35v6.5M61.5,35v4" android:strokeColor="#062e2e" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
