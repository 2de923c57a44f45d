<vector xmlns:android="http://schemas.android.com/apk/res/android"
	android:width="24dp" android:height="24dp" android:viewportWidth="100" android:viewportHeight="100">
	<group android:translateY="-4.5">
		<path android:fillColor="#FFFFFF" android:pathData="M20,47a30,30 0 0 1 60,0a3,3 0 0 1 -3,3h-54a3,3 0 0 1 -3,-3zM12,56h76a4,4 0 0 1 0,8h-76a4,4 0 0 1 0,-8zM26,70h48a4,4 0 0 1 0,8h-48a4,4 0 0 1 0,-8zM40,84h20a4,4 0 0 1 0,8h-20a4,4 0 0 1 0,-8z" />
	</group>
</vector>
