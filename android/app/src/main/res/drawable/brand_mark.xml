<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-45">
        <path
            android:pathData="M41,43h26a11,11 0,0 1,0 22h-26a11,11 0,0 1,0 -22z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4" />
        <path android:fillColor="#FFFFFF" android:pathData="M54,43v22h-13a11,11 0,0 1,0 -22z" />
    </group>
</vector>
