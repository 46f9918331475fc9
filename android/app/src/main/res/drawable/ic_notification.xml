<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="56" android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-26">
        <path android:pathData="M29,60a10,10 0 1,0 20,0a10,10 0 1,0 -20,0zM59,60a10,10 0 1,0 20,0a10,10 0 1,0 -20,0z" android:strokeColor="#ffffff" android:strokeWidth="3" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M34.5,60a4.5,4.5 0 1,0 9,0a4.5,4.5 0 1,0 -9,0zM64.5,60a4.5,4.5 0 1,0 9,0a4.5,4.5 0 1,0 -9,0z" android:fillColor="#ffffff" />
        <path android:pathData="M39,60V36H69V60" android:strokeColor="#ffffff" android:strokeWidth="3" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M46.5,36v4M54,36v7M61.5,36v4" android:strokeColor="#ffffff" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
