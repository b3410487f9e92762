<!--
    Reminders and settings are backed up. State that holds only for this device is not: whether
    the permission prompt was shown, and Notifee's list of pending alarms.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="async-storage/databases/notification-prompt" />
        <exclude domain="database" path="notifee_core_database" />
        <exclude domain="database" path="notifee_core_database-shm" />
        <exclude domain="database" path="notifee_core_database-wal" />
    </cloud-backup>
    <device-transfer>
        <exclude domain="database" path="async-storage/databases/notification-prompt" />
        <exclude domain="database" path="notifee_core_database" />
        <exclude domain="database" path="notifee_core_database-shm" />
        <exclude domain="database" path="notifee_core_database-wal" />
    </device-transfer>
</data-extraction-rules>
