<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and lower. Only what is listed is backed up, which leaves out the token and all audio. -->
<full-backup-content>
  <include domain="database" path="." />
  <include domain="file" path="mynah/attempts" />
</full-backup-content>
