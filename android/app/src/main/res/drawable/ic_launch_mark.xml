<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="240dp"
    android:height="240dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M28,54 C34,43 43,37 54,37 C65,37 74,43 80,54 C74,65 65,71 54,71 C43,71 34,65 28,54 Z"
        android:strokeColor="@color/primary"
        android:strokeLineJoin="round"
        android:strokeWidth="3.6" />
    <path
        android:fillColor="#1DB3B3"
        android:pathData="M44,54 a10,10 0 1,0 20,0 a10,10 0 1,0 -20,0 Z" />
    <path
        android:fillColor="@color/background"
        android:pathData="M50.4,54 a3.6,3.6 0 1,0 7.2,0 a3.6,3.6 0 1,0 -7.2,0 Z" />
</vector>
