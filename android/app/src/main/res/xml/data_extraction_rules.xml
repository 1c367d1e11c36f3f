<?xml version="1.0" encoding="utf-8"?>
<!-- Only the user's records move to a new device. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="mmkv/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv/" />
    </device-transfer>
</data-extraction-rules>
