<!-- Only the JavaScript names this icon, so shrinking would drop it. React Native's bundler writes its own keep.xml. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
