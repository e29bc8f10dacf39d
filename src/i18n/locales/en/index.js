import auth from './auth.json';
import catalog from './catalog.json';
import checklists from './checklists.json';
import common from './common.json';
import contracts from './contracts.json';
import customers from './customers.json';
import dashboard from './dashboard.json';
import devices from './devices.json';
import exportTexts from './exports.json';
import imports from './imports.json';
import intake from './intake.json';
import integration from './integration.json';
import invoices from './invoices.json';
import messages from './messages.json';
import orders from './orders.json';
import payments from './payments.json';
import reports from './reports.json';
import scanner from './scanner.json';
import schedule from './schedule.json';
import settings from './settings.json';
import staff from './staff.json';
import stock from './stock.json';
import sync from './sync.json';

export default {
  auth,
  catalog,
  checklists,
  common,
  contracts,
  customers,
  dashboard,
  devices,
  exports: exportTexts,
  imports,
  intake,
  integration,
  invoices,
  messages,
  orders,
  payments,
  reports,
  scanner,
  schedule,
  settings,
  staff,
  stock,
  sync,
};
