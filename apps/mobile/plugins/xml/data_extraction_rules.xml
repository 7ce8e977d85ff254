<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and higher. Only what is listed is backed up, which leaves out the token and all audio. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="." />
    <include domain="file" path="mynah/attempts" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="mynah/attempts" />
  </device-transfer>
</data-extraction-rules>
