<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.375"
        android:scaleY="1.375"
        android:translateX="32"
        android:translateY="32">
        <path android:fillAlpha="0.4" android:fillColor="@color/primary_strong" android:pathData="M6.5,17h19L31,31H1z" />
        <path android:fillColor="@color/primary" android:pathData="M14.8,17.2a1.2,1.2 0 0,1 2.4,0V31h-2.4z" />
        <path android:fillColor="@color/primary" android:pathData="M5.6,4a3,3 0 1,0 6,0a3,3 0 1,0 -6,0z M13,4a3,3 0 1,0 6,0a3,3 0 1,0 -6,0z M20.4,4a3,3 0 1,0 6,0a3,3 0 1,0 -6,0z M5.6,11.4a3,3 0 1,0 6,0a3,3 0 1,0 -6,0z M13,11.4a3,3 0 1,0 6,0a3,3 0 1,0 -6,0z M20.4,11.4a3,3 0 1,0 6,0a3,3 0 1,0 -6,0z" />
    </group>
</vector>
