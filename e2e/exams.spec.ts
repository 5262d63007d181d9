import type { Page } from '@playwright/test';
import { MINUTE, SECOND } from '@safety/domain/common/time';
import { peopleApi } from '@safety/domain/organisations/people-api';

import { addJobType, addQuestions, setUpExam } from '../server/src/exams/__tests__/support';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

async function press(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await shown(page, testId).click();
}

async function hireWelder(plant) {
  const welder = await addJobType(plant, 'Welder');
  const body = { jobTypeIds: [welder.id] };
  await plant.admin.call(peopleApi.update, { params: { id: plant.worker.id }, body });
  return welder;
}

test('check 10: set-up is refused with 8 questions; with 2 more, a welder sees 10 welding questions', async ({
  open,
  plant,
}) => {
  const welder = await hireWelder(plant);
  await addQuestions(plant, 8, { jobTypeIds: [welder.id] });
  const driver = await addJobType(plant, 'Driver');
  await addQuestions(plant, 5, { jobTypeIds: [driver.id], options: ['Forklift', 'Lorry'] });

  const admin = await open(plant.admin, '/exams');
  await press(admin, 'open-exam-setup', 'add');
  await admin.getByTestId('field-title').fill('Hot work');
  await press(admin, 'field-target-ids', `field-target-ids-${welder.id}`, 'field-target-ids-done');
  await admin.getByTestId('field-count').fill('10');
  await press(admin, 'form-submit');
  await expect(admin.getByText('Welder has 8, 2 missing')).toBeVisible();
  await showScreen(admin, 'exam-refused');

  const author = await open(plant.author, '/exams');
  await press(author, 'open-questions');
  await author.getByText('Welder', { exact: true }).first().click();
  await press(author, 'add', 'field-type-multi');
  await author.getByTestId('field-text').fill('What must a welder wear?');
  for (const [at, option] of ['Sandals', 'Mask', 'Shorts', 'Gloves'].entries()) {
    await author.getByTestId(`field-option-${at}`).fill(option);
  }
  await press(author, 'form-submit');
  await expect(author.getByText('Mark the right answer')).toBeVisible();
  await press(author, 'answer-1', 'answer-3');
  await author.getByLabel('Remove option C').click();
  await showScreen(author, 'exam-question');
  await press(author, 'form-submit');
  await expect(author.getByText('Answer: B. Mask, C. Gloves')).toBeVisible();
  await press(author, 'add', 'field-type-truefalse', 'answer-1');
  await author.getByTestId('field-text').fill('Oxygen fittings may be oiled.');
  await press(author, 'form-submit');
  await expect(author.getByText('Answer: False')).toBeVisible();
  await showScreen(author, 'exam-bank');

  await press(admin, 'form-submit');
  await expect(admin.getByTestId('exam')).toContainText('10 questions');

  const worker = await open(plant.worker, '/exams');
  await expect(shown(worker, 'nav-exams-count')).toHaveText('1');
  await press(worker, 'start-exam', 'confirm-yes');
  const asked = new Set();
  for (let number = 1; number <= 10; number++) {
    await expect(worker.getByTestId('exam-position')).toHaveText(`Question ${number} of 10`);
    await expect(worker.getByText('Forklift')).toBeHidden();
    asked.add(await worker.getByTestId('question-text').innerText());
    // Right everywhere but in the multiple choice, where it is only half of the answer.
    await press(worker, 'answer-1');
    if (number === 3) await showScreen(worker, 'exam-paper');
    await press(worker, number < 10 ? 'next-question' : 'submit-exam');
  }
  expect(asked.size).toBe(10);
  await press(worker, 'confirm-yes');
  await expect(worker.getByTestId('exam-score')).toContainText('PassedScore 90');
  await showScreen(worker, 'exam-marked');

  await press(admin, 'exam');
  await expect(admin.getByTestId('exam-result')).toContainText(/Passed.*Score 90.*Wen Worker/);
  await showScreen(admin, 'exam-results');
  await press(admin, 'allow-retake', 'confirm-yes');
  await expect(admin.getByTestId('exam-result')).toContainText('Retake allowed');
  await press(admin, 'edit-exam');
  await admin.getByTestId('field-minutes').fill('45');
  await press(admin, 'field-mode-person', 'field-target-ids');
  await press(admin, `field-target-ids-${plant.head.id}`, 'field-target-ids-done', 'form-submit');
  await expect(admin.getByTestId('edit-exam')).toContainText('45 min');
  await expect(admin.getByTestId('exam-result').getByText('No longer assigned')).toBeVisible();
  await expect(admin.getByTestId('exam-result').getByText('Hugh Head')).toBeVisible();

  await author.getByText('Oxygen fittings').click();
  await author.getByTestId('field-text').fill('Oxygen fittings are kept free of oil.');
  await press(author, 'answer-0', 'form-submit');
  await author.getByText('Answer: True').click();
  await press(author, 'archive', 'confirm-yes');
  await expect(author.getByTestId('archive')).toHaveText('Restore');
});

test('an exam resumes after a reload, and is marked on its saved answers when the connection goes', async ({
  open,
  plant,
  passTime,
}) => {
  const welder = await hireWelder(plant);
  await addQuestions(plant, 4, { jobTypeIds: [welder.id] });
  await setUpExam(plant, [plant.worker], { count: 4, passMark: 50 });
  const page = await open(plant.worker, '/exams', { locale: 'zh-CN', clockError: 40 * MINUTE });
  const progress = page.getByTestId('exam-progress');

  await expect(page.getByTestId('start-exam')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(page.getByTestId('exams-offline')).toHaveText('考试需要网络连接');
  await expect(page.getByTestId('start-exam')).toBeDisabled();
  await showScreen(page, 'exams-offline');
  await page.context().setOffline(false);
  await press(page, 'start-exam', 'confirm-yes', 'answer-1');
  await expect(progress).toHaveText('已答 1/4 · 已保存');
  await page.reload();
  await expect(page.getByTestId('exam-position')).toHaveText('第 2 题，共 4 题');
  await expect(page.getByTestId('exam-timer')).toHaveText(/^9:\d\d$/);

  await page.context().setOffline(true);
  await press(page, 'answer-0', 'answer-1');
  await expect(progress).toHaveText('已答 2/4 · 尚未保存');
  await page.context().setOffline(false);
  await expect(progress).toHaveText('已答 2/4 · 已保存');

  const [minutes, seconds] = (await page.getByTestId('exam-timer').innerText()).split(':');
  await page.context().setOffline(true);
  await passTime(Number(minutes) * MINUTE + (Number(seconds) - 59) * SECOND);
  await press(page, 'next-question', 'answer-1');
  await expect(page.getByTestId('exam-timer')).toHaveText(/^0:\d\d$/);
  await expect(page.getByTestId('paper-offline')).toBeVisible();
  await showScreen(page, 'exam-last-minute');
  await passTime(MINUTE);
  await expect(page.getByTestId('time-is-up')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByTestId('exam-score')).toContainText('合格50 分');
  await expect(page.getByTestId('timed-out')).toBeVisible();
});
