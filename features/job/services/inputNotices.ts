import { isProtected, type ReadyInput } from '@/services/job/inputs';
import type { ToolLogic } from '@/services/job/tool';

/** What the user should know about these PDFs before the job runs. */
export function inputNotices(tool: ToolLogic, inputs: ReadyInput[]): { tone: 'brand' | 'warning'; text: string }[] {
  const pdfs = inputs.filter((input) => input.kind === 'pdf');
  const notices: ReturnType<typeof inputNotices> = [];

  const protector = pdfs.find(({ facts }) => facts.protection === 'password') ?? pdfs.find(isProtected);
  if (protector && tool.protection === 'kept') {
    notices.push({
      tone: 'brand',
      text: `The new PDF stays protected, with the password and permissions of ${protector.name}.`,
    });
  }
  if (protector?.facts.protection === 'password' && !tool.protection) {
    notices.push({ tone: 'brand', text: `${protector.name} is protected. What you take out of it has no password.` });
  }

  const signed = new Set(pdfs.filter(({ facts }) => facts.signed).map(({ name }) => name));
  if (signed.size > 0 && tool.protection) {
    notices.push({
      tone: 'warning',
      text: `The digital signature of ${[...signed].join(', ')} will be lost in the new PDF. The original keeps it.`,
    });
  }
  return notices;
}
