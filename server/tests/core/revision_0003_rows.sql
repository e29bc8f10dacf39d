-- Two parts with a minimum of 3. One has 2 pieces in each of two warehouses.
INSERT INTO companies (
    id, workspace_code, is_demo, last_active_at, name, legal_form, vat_filing, default_vat_rate,
    default_price_mode, payment_term_days, has_cash_register, created_at
) VALUES (
    gen_random_uuid(), 'kopiarki', false, now(), 'Kopiarki', 'company', 'monthly', '23',
    'net', 14, false, now()
);

INSERT INTO warehouses (id, company_id, name, is_main, is_van, is_archived, created_at)
SELECT gen_random_uuid(), id, 'Magazyn', is_main, NOT is_main, false, now()
FROM companies, unnest(ARRAY[true, false]) AS is_main;

INSERT INTO products (
    id, company_id, kind, sku, name, unit, price_net, cost_net, vat_rate, min_stock,
    is_split_payment, is_archived, created_at
)
SELECT gen_random_uuid(), id, 'part', sku, 'Toner', 'szt.', 30, 20, '23', 3, false, false, now()
FROM companies, unnest(ARRAY['STOCKED', 'NEVER-RECEIVED']) AS sku;

INSERT INTO stock_levels (id, company_id, product_id, warehouse_id, qty, created_at)
SELECT gen_random_uuid(), company_id, products.id, warehouses.id, 2, now()
FROM products JOIN warehouses USING (company_id)
WHERE sku = 'STOCKED';

-- A purchase with 100.00 at 23% and 1,500.00 exempt, all stored as deductible.
INSERT INTO suppliers (id, company_id, name, is_archived, created_at)
SELECT gen_random_uuid(), id, 'Hurtownia Toner', false, now() FROM companies;

INSERT INTO payables (
    id, company_id, supplier_id, doc_number, category, issue_date, due_date, gross, paid,
    deduction_pct, deductible_net, deductible_vat, is_fixed_asset, created_at
)
SELECT gen_random_uuid(), company_id, id, 'FZ/1', 'Leasing', now(), now(), 1623, 0,
    100, 1600, 23, false, now()
FROM suppliers;

INSERT INTO payable_vat_amounts (
    id, company_id, payable_id, position, vat_rate, net, vat, deductible_net, deductible_vat,
    created_at
)
SELECT gen_random_uuid(), company_id, id, position, vat_rate, net, vat, net, vat, now()
FROM payables,
    (VALUES (0, '23', 100, 23), (1, 'zw', 1500, 0)) AS amounts (position, vat_rate, net, vat);

-- An issued receipt with two lines.
INSERT INTO invoices (
    id, company_id, type, base_type, status, is_final, is_deducted, issue_date, sale_date,
    due_date, balance_due_date, payment_method, price_mode, total_net, total_vat, total_gross,
    paid, balance, seller_name, is_split_payment, is_error_correction, created_at
)
SELECT gen_random_uuid(), id, 'receipt', 'receipt', 'issued', false, false, now(), now(),
    now(), now(), 'cash', 'net', 200, 46, 246, 0, 246, name, false, false, now()
FROM companies;

INSERT INTO invoice_lines (
    id, company_id, invoice_id, position, name, unit, qty, unit_net, vat_rate, net, vat, gross,
    is_split_payment, created_at
)
SELECT gen_random_uuid(), company_id, id, position, name, 'szt.', 1, 100, '23', 100, 23, 123,
    false, now()
FROM invoices, (VALUES (2, 'Dojazd'), (1, 'Naprawa')) AS lines (position, name);

-- A posted WZ with one line.
INSERT INTO stock_documents (id, company_id, type, status, date, warehouse_id, created_at)
SELECT gen_random_uuid(), company_id, 'WZ', 'posted', now(), id, now()
FROM warehouses WHERE is_main;

INSERT INTO stock_document_lines (
    id, company_id, document_id, position, product_id, sku, name, unit, qty, created_at
)
SELECT gen_random_uuid(), company_id, stock_documents.id, 1, products.id, sku, name, unit, 1, now()
FROM stock_documents JOIN products USING (company_id)
WHERE sku = 'STOCKED';
