"""Kills processes and database connections under load. FAULT_SEED selects another schedule."""

import os
import shutil
from collections import Counter, defaultdict
from concurrent.futures import ThreadPoolExecutor
from random import Random

import httpx2
import pytest

from tests.factories.stock import get_stock_qty
from tests.robustness.cluster import RECOVERY_TIMEOUT_SECONDS, run_cluster
from tests.robustness.workload import OPENING_QTY, PAYMENT_AMOUNT, RetryingClient, Workload
from tests.support.processes import wait_until

CLIENT_COUNT = 6
SCENARIO_REPEAT_COUNT = 4
# A round has 33 requests, so its fault occurs while most clients are active.
MAX_RESPONSES_BEFORE_FAULT = 20
SELECT_UNFINISHED_JOBS = """
    SELECT id FROM messages WHERE status = 'queued'
    UNION ALL SELECT id FROM export_jobs WHERE status = 'pending'
"""


def run_round(workload, inject_fault, random):
    """Run the scenarios concurrently, and call `inject_fault` after a random response count."""
    scenarios = SCENARIO_REPEAT_COUNT * [
        workload.sync_finished_order,
        workload.issue_and_pay_invoice,
        workload.transfer_stock,
        workload.send_message,
    ]
    scenarios.append(workload.request_export)
    random.shuffle(scenarios)
    client = workload.client.anonymous_client
    trigger_count = client.response_count + random.randint(1, MAX_RESPONSES_BEFORE_FAULT)

    def is_fault_due():
        return client.response_count >= trigger_count or all(item.done() for item in futures)

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        futures = [executor.submit(scenario) for scenario in scenarios]
        wait_until(is_fault_due, RECOVERY_TIMEOUT_SECONDS)
        inject_fault()
    for future in futures:
        future.result()


def run_fault_schedule(cluster, workload, random):
    """A killed service stays down until its round ends. `None` stands for the database."""
    targets = [*cluster.apis, *cluster.workers, *[cluster.redis] * 2, *[None] * 4]
    random.shuffle(targets)
    for service in targets:
        if service is None:
            run_round(workload, cluster.terminate_database_connections, random)
        else:
            run_round(workload, service.kill_process, random)
            service.start_process()


def assert_writes_exist_once(cluster, workload):
    for table_name, records in workload.acknowledged_records.items():
        # The server creates an order's WZ, so no response acknowledges it.
        condition = "order_id IS NULL" if table_name == "stock_documents" else "true"
        rows = cluster.fetch_rows(
            f"SELECT id::text, to_jsonb(record) ->> 'number' FROM {table_name} AS record"
            f" WHERE {condition}"
        )
        expected_rows = [(record["id"], record.get("number")) for record in records]
        assert sorted(rows) == sorted(expected_rows), table_name


def assert_numbers_are_consecutive(cluster):
    sequences = defaultdict(list)
    for table_name in ("orders", "invoices", "stock_documents"):
        for [number] in cluster.fetch_rows(f"SELECT number FROM {table_name}"):
            prefix, sequence_number, year = number.split("/")
            sequences[prefix, year].append(int(sequence_number))
    for series, numbers in sequences.items():
        assert sorted(numbers) == list(range(1, len(numbers) + 1)), series


def assert_stock_equals_ledger(cluster, workload):
    levels = cluster.fetch_rows("SELECT warehouse_id, qty FROM stock_levels")
    ledger = cluster.fetch_rows("SELECT warehouse_id, sum(qty) FROM stock_movements GROUP BY 1")
    assert sorted(levels) == sorted(ledger)

    records = workload.acknowledged_records
    transfer_count = sum(document["type"] == "MM" for document in records["stock_documents"])
    expected_main_qty = OPENING_QTY - transfer_count - len(records["orders"])
    assert get_stock_qty(workload.client, workload.product) == str(expected_main_qty)
    assert get_stock_qty(workload.client, workload.product, workload.van) == str(transfer_count)


def assert_balances_equal_ledger(cluster, workload):
    counts = Counter(payment["invoiceId"] for payment in workload.acknowledged_records["payments"])
    paid_amounts = dict(cluster.fetch_rows("SELECT id::text, total_gross - balance FROM invoices"))
    assert paid_amounts == {key: count * PAYMENT_AMOUNT for key, count in counts.items()}


def assert_jobs_succeeded(cluster, workload, smtp_server):
    """An e-mail is repeated, with its Message-ID, if a fault falls between sending and commit."""
    statuses = dict(cluster.fetch_rows("SELECT provider_id, status FROM messages"))
    assert statuses == {email["Message-ID"]: "sent" for email in smtp_server.emails}
    for job in workload.acknowledged_records["export_jobs"]:
        response = workload.client.get(f"/exports/{job['id']}/file")
        assert response.is_success, response.text


@pytest.mark.skipif(not shutil.which("redis-server"), reason="redis-server is not on PATH.")
def test_faults_lose_and_duplicate_no_write(smtp_server, tmp_path):
    random = Random(os.environ.get("FAULT_SEED", "1"))
    with (
        run_cluster(smtp_server, tmp_path) as cluster,
        httpx2.Client(timeout=RECOVERY_TIMEOUT_SECONDS, trust_env=False) as http_client,
    ):
        client = RetryingClient(http_client, [api.port for api in cluster.apis])
        workload = Workload(client)

        run_fault_schedule(cluster, workload, random)
        wait_until(lambda: not cluster.fetch_rows(SELECT_UNFINISHED_JOBS), RECOVERY_TIMEOUT_SECONDS)

        assert client.retry_count > 0
        assert [service.command for service in cluster.services if service.process.poll()] == []
        assert_writes_exist_once(cluster, workload)
        assert_numbers_are_consecutive(cluster)
        assert_stock_equals_ledger(cluster, workload)
        assert_balances_equal_ledger(cluster, workload)
        assert_jobs_succeeded(cluster, workload, smtp_server)
