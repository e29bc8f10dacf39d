"""Every router of the API."""

from serwo.barcodes.router import router as barcodes_router
from serwo.billing.router import router as billing_router
from serwo.catalog.router import router as catalog_router
from serwo.checklists.router import router as checklists_router
from serwo.companies.router import router as companies_router
from serwo.contracts.router import router as contracts_router
from serwo.core.health import router as health_router
from serwo.customers.router import router as customers_router
from serwo.dashboard.router import router as dashboard_router
from serwo.devices.router import router as devices_router
from serwo.exports.router import router as exports_router
from serwo.imports.router import router as imports_router
from serwo.inspections.router import router as inspections_router
from serwo.integration.router import router as integration_router
from serwo.invoices.ksef.router import router as ksef_router
from serwo.invoices.router import router as invoices_router
from serwo.messages.router import router as messages_router
from serwo.notes.router import router as notes_router
from serwo.numbering.router import router as numbering_router
from serwo.order_documents.router import router as order_documents_router
from serwo.orders.router import router as orders_router
from serwo.payments.router import router as payments_router
from serwo.portal.router import router as portal_router
from serwo.reminders.router import router as reminders_router
from serwo.reports.router import router as reports_router
from serwo.staff.router import router as staff_router
from serwo.stock.router import router as stock_router
from serwo.suppliers.router import router as suppliers_router
from serwo.sync.router import router as sync_router
from serwo.timeline.router import router as timeline_router
from serwo.workspaces.router import router as workspaces_router

ROUTERS = [
    orders_router,
    sync_router,
    dashboard_router,
    customers_router,
    devices_router,
    notes_router,
    catalog_router,
    barcodes_router,
    stock_router,
    suppliers_router,
    ksef_router,
    invoices_router,
    payments_router,
    contracts_router,
    billing_router,
    checklists_router,
    inspections_router,
    order_documents_router,
    portal_router,
    messages_router,
    reminders_router,
    timeline_router,
    reports_router,
    exports_router,
    imports_router,
    integration_router,
    companies_router,
    numbering_router,
    staff_router,
    workspaces_router,
    health_router,
]
