import unionBy from 'lodash/unionBy';

export const checklistReducers = {
  update_order_checklist: (order, { payload }) => ({
    ...order,
    checklistAnswers: unionBy(payload.answers, order.checklistAnswers, 'label'),
  }),
};
