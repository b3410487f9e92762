<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The app makes no network request. Links open in the browser. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
