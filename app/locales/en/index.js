import { FIELD_PROBLEMS, PROBLEMS } from '../../../domain/problems.js';
import common from './common.json';
import auth from './auth.json';
import dashboard from './dashboard.json';
import orders from './orders.json';
import sync from './sync.json';
import work from './work.json';
import signature from './signature.json';
import customers from './customers.json';
import warehouse from './warehouse.json';
import timeSheet from './timeSheet.json';
import reports from './reports.json';
import users from './users.json';
import settings from './settings.json';

export default {
  common,
  auth,
  dashboard,
  orders,
  sync,
  work,
  signature,
  customers,
  warehouse,
  timeSheet,
  reports,
  users,
  settings,
  problems: PROBLEMS,
  fieldProblems: FIELD_PROBLEMS,
};
