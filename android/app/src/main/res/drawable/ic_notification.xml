<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="62"
    android:viewportHeight="62">
    <group
        android:translateX="-23"
        android:translateY="-23">
        <path
            android:pathData="M28,54 C34,43 43,37 54,37 C65,37 74,43 80,54 C74,65 65,71 54,71 C43,71 34,65 28,54 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M47.2,54 a6.8,6.8 0 1,0 13.6,0 a6.8,6.8 0 1,0 -13.6,0 Z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="6.4" />
    </group>
</vector>
