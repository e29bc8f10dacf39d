"""Who may call each operation. A new route fails the tests until it is listed here."""

PUBLIC = frozenset({"anonymous"})
STAFF = frozenset({"owner", "office", "technician"})
OFFICE = frozenset({"owner", "office"})
OWNER = frozenset({"owner"})
OWNER_AND_TECHNICIAN = frozenset({"owner", "technician"})
MAIN_EDITION = frozenset({"main_edition"})
PRINCIPALS = PUBLIC | STAFF | MAIN_EDITION

# A technician may call these only on an order that is assigned to them.
ORDER_EDITS = """
    create_order update_order change_order_status create_order_line update_order_line
    delete_order_line post_order_stock_issue create_order_signature create_order_photo
    delete_order_photo create_note update_order_checklist create_order_estimate
    answer_order_estimate return_order_unrepaired revoke_status_link
"""

RULES_BY_AREA = {
    "sign-in": {
        PUBLIC: """
            get_health get_auth_options sign_in_user request_password_reset set_password_with_code
            create_demo_workspace register_workspace refresh_access_token sign_out_user
        """,
        STAFF: "get_profile update_profile change_own_password",
    },
    "orders": {
        STAFF: f"""
            list_orders get_order get_order_photo get_dashboard get_working_set sync_mutations
            get_order_print_document get_order_pdf email_service_report create_status_link
            list_checklist_templates {ORDER_EDITS}
        """,
        OWNER: "create_checklist_template update_checklist_template delete_checklist_template",
    },
    "customers, devices, notes and messages": {
        STAFF: """
            list_customers get_customer create_customer list_timeline_entries
            list_devices get_device list_device_kinds create_device list_notes get_note
            list_counter_readings create_counter_reading list_due_devices
            list_messages get_message create_message resend_message get_message_channels
            list_message_templates render_message_template
        """,
        OFFICE: """
            update_customer update_device update_note get_customer_financials
            update_device_counter delete_counter_reading
        """,
    },
    "catalogue and stock": {
        STAFF: """
            list_products get_product list_product_units get_catalog find_barcode_matches
            list_warehouses get_warehouse get_warehouse_balances
            list_stock_levels get_stock_quantities
            list_stock_movements list_stock_documents get_stock_document list_suppliers get_supplier
        """,
        OFFICE: """
            create_product update_product create_supplier update_supplier
            create_stock_document update_stock_document delete_stock_document post_stock_document
        """,
        OWNER: "create_warehouse update_warehouse",
    },
    "contracts": {
        STAFF: "list_contracts get_contract",
        OFFICE: """
            create_contract update_contract list_contract_invoices
            create_billing_run issue_billing_drafts
        """,
    },
    "invoices, payments, balances and reminders": {
        OFFICE: """
            list_invoices get_invoice create_invoice update_invoice delete_invoice issue_invoice
            convert_invoice create_correction replace_correction get_invoice_print_document
            get_invoice_pdf email_invoice create_invoice_stock_issue get_order_billing
            get_ksef_file rebuild_ksef_file record_ksef_number
            list_payments get_payment create_payment update_payment reverse_payment
            list_payables get_payable create_payable update_payable delete_payable
            list_payable_categories list_receivables list_open_invoices list_supplier_balances
            list_open_payables send_reminders preview_reminders list_reminder_statuses
        """,
    },
    "reports and exports": {
        OWNER_AND_TECHNICIAN: "get_settlement_report list_settlement_orders",
        OWNER: """
            get_sales_report get_costs_report get_turnover_report get_service_work_report
            get_service_result_report get_report_csv get_report_print_document get_report_pdf
            list_exports get_export create_export get_export_file
        """,
    },
    "company, staff, numbering, imports and integration": {
        STAFF: "get_company list_users get_user",
        OWNER: """
            update_company create_user update_user resend_invitation set_user_password
            list_number_series update_number_series update_message_template reset_message_template
            import_file list_api_keys create_api_key revoke_api_key list_workspace_archives
            get_workspace_archive create_workspace_archive download_workspace_archive
        """,
        MAIN_EDITION: "list_changes upsert_customers upsert_devices upsert_products",
    },
}

ALLOWED_PRINCIPALS = {
    operation_id: principals
    for rules in RULES_BY_AREA.values()
    for principals, operation_ids in rules.items()
    for operation_id in operation_ids.split()
}
