<!-- Overrides the paths of react-native-share's FileProvider, which omit the app's files directory. -->
<paths>
    <files-path name="files" path="." />
    <cache-path name="cache" path="." />
</paths>
