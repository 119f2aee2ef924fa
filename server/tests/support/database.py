from datetime import timedelta

from dev.harness import wait_until


class Database:
    """Inspects the test database, and simulates elapsed time by moving its timestamps."""

    def __init__(self, connection):
        self.connection = connection

    def select_values(self, query, *parameters):
        return [row[0] for row in self.connection.execute(query, parameters)]

    def list_cached_keys(self, feed):
        query = "SELECT key FROM cache_entries WHERE feed = %s AND payload IS NOT NULL ORDER BY key"
        return self.select_values(query, feed)

    def list_payloads(self):
        return self.select_values(
            "SELECT (feed, key, payload, fetched_at)::text FROM cache_entries "
            "WHERE payload IS NOT NULL ORDER BY feed, key"
        )

    def wait_for_failure(self, feed):
        query = "SELECT error_message FROM feed_statuses WHERE feed = %s AND failing_since NOTNULL"
        return wait_until(lambda: self.select_values(query, feed))[0]

    def advance_time(self, **duration):
        columns_by_table = {
            "cache_entries": ["fetched_at", "requested_at", "lease_expires_at", "retry_at"],
            "feed_statuses": ["fetched_at", "failing_since", "retry_at"],
        }
        for table, columns in columns_by_table.items():
            assignments = ", ".join(f"{column} = {column} - %(shift)s" for column in columns)
            self.connection.execute(
                f"UPDATE {table} SET {assignments}", {"shift": timedelta(**duration)}
            )
