<!-- Android 11 and earlier. Keep it equal to data_extraction_rules.xml. -->
<full-backup-content>
    <exclude domain="database" path="async-storage/databases/notification-prompt" />
    <exclude domain="database" path="notifee_core_database" />
    <exclude domain="database" path="notifee_core_database-shm" />
    <exclude domain="database" path="notifee_core_database-wal" />
</full-backup-content>
