<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:startColor="#22CB92"
        android:centerColor="#10B981"
        android:endColor="#059669" />
</shape>
