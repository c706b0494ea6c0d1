import type { GlossaryEntry } from '../entry.ts';

export const PRUDENCE: GlossaryEntry[] = [
  {
    names: [
      'non-performing asset',
      'GNPA',
      'Income Recognition, Asset Classification and Provisioning',
      'income recognition',
      'provisioning',
    ],
    ambiguousNames: ['NPA'],
    context: /\b(?:bank|loan)/i,
    what: 'A non-performing asset (NPA) is a loan whose interest or principal has stayed overdue beyond the period that the RBI allows.',
    why: 'Lenders must set aside provisions against non-performing assets, which cuts their profit and capital and leaves less room for fresh lending.',
    pointer:
      'A term loan turns non-performing when overdue for more than ninety days; before that it is a special mention account.',
  },
  {
    names: [
      'capital adequacy',
      'CRAR',
      'capital charge',
      'Basel III',
      'Capital to Risk Weighted Assets Ratio',
    ],
    what: 'Capital adequacy measures a lender’s own capital against its risk-weighted assets, under RBI rules that draw on the international Basel standards.',
    why: 'Capital absorbs losses before depositors and other creditors bear them, so capital rules decide both how safe a lender is and how much it can lend.',
    pointer:
      'Capital adequacy is measured against risk-weighted assets, not deposits, so a lower risk weight frees capital for lending.',
  },
  {
    names: ['SARFAESI Act', 'SARFAESI', 'Securitisation and Reconstruction of Financial Assets'],
    what: 'The SARFAESI Act lets secured lenders take over and sell a defaulter’s charged assets without first going to court, though agricultural land is exempt.',
    why: 'The Act is a main route for recovering bad loans and the legal basis of asset reconstruction companies.',
    pointer:
      'The SARFAESI Act lets secured lenders enforce security without a court, but it does not apply to agricultural land.',
  },
  {
    names: ['Resolution of Stressed Assets', 'stressed asset'],
    what: 'Resolution of stressed assets is the process by which lenders spot a borrower’s difficulty early and restructure, settle, sell or recover the loan.',
    why: 'Prompt resolution preserves a loan’s value, while the RBI’s conditions are meant to stop lenders from using restructuring to hide bad loans.',
    pointer:
      'Resolution under the RBI’s rules is led by lenders outside court, whereas a company’s insolvency goes before the National Company Law Tribunal.',
  },
  {
    names: ['Credit Risk Management'],
    what: 'Credit risk is the chance that a borrower or counterparty will not pay, and managing it covers how loans are appraised, approved and monitored.',
    why: 'Credit risk is the largest risk that most lenders carry, so the RBI requires board-approved policies and restricts lending to connected parties.',
    pointer:
      'Credit risk is the risk of default, as against market risk from prices and operational risk from failed processes.',
  },
  {
    names: ['Concentration Risk', 'Large Exposures Framework', 'capital market exposure'],
    what: 'Concentration risk is the danger that arises when too much of a lender’s exposure is to one borrower, business group or sector.',
    why: 'The RBI caps large exposures in relation to a lender’s capital, so that a single default or market fall cannot bring it down.',
    pointer:
      'Large exposure limits are set against a lender’s capital, not its deposits, and differ for a single borrower and a group.',
  },
  {
    names: ['Fraud Risk Management', 'Red Flagged Account'],
    what: 'The RBI’s rules on fraud risk management tell lenders how to prevent, detect and report fraud, including through early warning signals.',
    why: 'A fraud label cuts a borrower off from credit, so the Supreme Court requires notice and a chance to respond before an account is so classified.',
    pointer:
      'A lender must give a borrower notice and a chance to reply before it classifies an account as fraud.',
  },
  {
    names: ['Presentation and Disclosures'],
    ambiguousNames: ['financial statements'],
    what: 'The RBI’s directions on financial statements prescribe how a lender lays out its accounts and what it must disclose in the notes to them.',
    why: 'Uniform disclosure lets depositors, investors and supervisors compare lenders’ capital, bad loans and risks, which supports market discipline.',
    pointer:
      'Deposits are a bank’s liabilities and loans are its assets, while guarantees are shown as contingent liabilities.',
  },
  {
    names: ['Operation of Investment Portfolio', 'Investment Fluctuation Reserve'],
    what: 'The RBI’s investment portfolio rules decide how a lender classifies and values the bonds and other securities that it holds.',
    why: 'Bond prices fall when interest rates rise, so valuation rules determine how quickly market losses show in a lender’s profit and capital.',
    pointer:
      'Securities held to maturity are not marked to market, unlike those available for sale or held for trading.',
  },
  {
    names: ['statutory audit', 'statutory central auditor', 'Auditor Report'],
    what: 'A statutory audit is the yearly examination of an entity’s accounts that the law requires from an independent outside auditor.',
    why: 'Depositors, investors and regulators rely on audited accounts, so rules on auditors’ eligibility, tenure and rotation aim to keep them independent.',
    pointer:
      'A statutory audit is done by an outside auditor because the law requires it, whereas internal and concurrent audits are a lender’s own controls.',
  },
  {
    names: ['Internal Audit Function', 'concurrent audit', 'risk-based internal audit'],
    what: 'Internal audit is a lender’s own independent check on its controls, and concurrent audit examines transactions at or near the time they occur.',
    why: 'Internal audit is the last line of defence inside a lender, after its business units and its risk and compliance teams.',
    pointer:
      'Internal audit is the third line of defence, after the business itself and its risk and compliance functions.',
  },
  {
    names: ['Prudential Norms on Declaration of Dividend', 'Declaration of Dividend'],
    ambiguousNames: ['dividend'],
    context: /Declaration\s+of\s+Dividend/i,
    what: 'The RBI’s dividend norms set the conditions that a lender must meet before paying a dividend, and limit the share of profit that it may pay out.',
    why: 'Profit that a lender retains adds to its capital, so limits on dividends stop weak lenders from rewarding owners at the cost of safety.',
    pointer: 'The dividend payout ratio is measured against profit, not against share capital.',
  },
  {
    names: [
      'Cybersecurity and Cyber Resilience Framework',
      'CSCRF',
      'Cybersecurity, Technology',
      'cyber resilience',
    ],
    what: 'Cyber resilience is an institution’s ability to prevent, withstand and recover from attacks on its computer systems and data.',
    why: 'Financial firms are closely connected, so an attack on one can disrupt others, and regulators make their boards answerable for cyber risk.',
    pointer:
      'Cyber security is about keeping attackers out, whereas cyber resilience is about working through an attack and recovering.',
  },
  {
    names: ['Expected Credit Loss', 'Asset Classification, Provisioning and Income Recognition'],
    ambiguousNames: ['ECL'],
    what: 'Under the expected credit loss approach, a lender sets aside provisions for the losses that it foresees on a loan, instead of waiting for a default.',
    why: 'Earlier provisions build a cushion in good times, so that a downturn does not hit profit and capital all at once.',
    pointer:
      'Expected credit loss changes when provisions are made, while the overdue test for a non-performing asset remains.',
  },
  {
    names: ['Liquidity Coverage Ratio', 'Net Stable Funding Ratio', 'Asset Liability Management'],
    ambiguousNames: ['LCR'],
    what: 'Liquidity rules require a lender to hold enough easily sold assets to survive a run of withdrawals, and to fund long-term loans from stable sources.',
    why: 'Lenders borrow short and lend long, so even a solvent one can fail if it cannot find cash in time.',
    pointer:
      'The Liquidity Coverage Ratio covers thirty days of stress, whereas the Net Stable Funding Ratio looks a year ahead.',
  },
  {
    names: ['Prompt Corrective Action'],
    what: 'Prompt Corrective Action is the RBI’s framework for restricting a lender’s dividends, expansion or lending once its capital or bad loans cross set thresholds.',
    why: 'Stepping in early gives a weak lender time to recover before depositors’ money is put at risk.',
    pointer:
      'Prompt Corrective Action restricts the lender, and does not stop depositors from withdrawing their money.',
  },
  {
    names: ['Systemically Important Bank', 'D-SIB'],
    what: 'Domestic systemically important banks are those that the RBI judges so large and interconnected that their failure would disrupt the whole financial system.',
    why: 'Markets expect such banks to be rescued, which can encourage risk-taking, so they must hold extra equity capital.',
    pointer:
      'Being named systemically important brings a capital surcharge, and not a government guarantee.',
  },
  {
    names: ['Credit Facilities Directions', 'acquisition finance', 'project finance'],
    ambiguousNames: ['Credit Facilities'],
    context: /Credit\s+Facilities\)/,
    what: 'The RBI’s directions on credit facilities set the conditions for particular kinds of lending, such as loans for projects and property, and loans against gold or securities.',
    why: 'Each kind carries its own risk, so limits on amounts, margins and purposes decide who can borrow and how much a lender can lose.',
    pointer:
      'A loan is a fund-based facility, whereas a guarantee or a letter of credit is non-fund-based until it is invoked.',
  },
  {
    names: ['gold loan', 'gold collateral', 'gold and silver collateral'],
    what: 'A gold loan is credit given against pledged jewellery or coins, up to a share of their value that the RBI caps.',
    why: 'Gold loans are quick credit for households without proof of income, but a fall in prices or careless valuation can leave the lender short.',
    pointer:
      'The loan-to-value ratio limits the loan as a share of the gold’s worth, so a higher ratio means a smaller margin.',
  },
  {
    names: ['Resource Raising Norms'],
    what: 'The RBI’s resource raising norms govern how lenders raise money other than through ordinary deposits, such as by long-term bonds for infrastructure and affordable housing.',
    why: 'Long-term funds let a lender finance long-lived projects without relying on deposits that can be withdrawn at short notice.',
    pointer: 'Bonds issued by a bank are not deposits, and so carry no deposit insurance.',
  },
  {
    names: [
      'securitisation',
      'Transfer of Loan Exposures',
      'Transfer and Distribution of Credit Risk',
      'co-lending',
    ],
    what: 'Lenders can pass on or share the risk of loans by selling them, pooling them into securities, or making them jointly with another lender.',
    why: 'Sharing frees capital for fresh credit, and the RBI makes the first lender keep some exposure so that it still has reason to lend carefully.',
    pointer:
      'Securitisation turns a pool of loans into tradable securities, whereas in co-lending two lenders share each loan from the start.',
  },
  {
    names: ['external benchmark', 'MCLR', 'Interest Rates on Advances'],
    what: 'Banks price floating-rate loans as a spread over a benchmark, which for retail and small business loans must be an external one such as the repo rate.',
    why: 'An external benchmark passes the RBI’s rate changes on to borrowers faster than one based on a bank’s own costs.',
    pointer:
      'The MCLR is an internal benchmark that each bank works out, whereas the repo rate and Treasury Bill yields are external.',
  },
  {
    names: ['wilful defaulter'],
    what: 'A wilful defaulter is a borrower who fails to repay despite having the means, or who diverts the loan or disposes of the assets that secure it.',
    why: 'The label shuts the borrower out of fresh credit, so lenders must give notice and a hearing before they apply it.',
    pointer:
      'Wilful default turns on conduct, whereas a large defaulter is defined only by the amount owed.',
  },
  {
    names: ['Debts Recovery Tribunal'],
    ambiguousNames: ['DRT'],
    what: 'Debts Recovery Tribunals are statutory forums that decide the claims of banks and financial institutions against defaulting borrowers, and hear challenges to the seizure of secured assets.',
    why: 'The tribunals were created to be quicker than civil courts, so their backlog affects how much lenders recover.',
    pointer:
      'A Debts Recovery Tribunal recovers one lender’s dues, whereas insolvency resolves a company’s debts to all its creditors.',
  },
  {
    names: ['Compliance Function', 'Chief Compliance Officer'],
    what: 'The compliance function is the independent unit, led by a Chief Compliance Officer, that checks whether a lender follows the laws and rules that bind it.',
    why: 'Breaches bring penalties and loss of trust, so the RBI keeps the unit apart from business targets and gives it direct access to the board.',
    pointer:
      'Compliance belongs to the second line of defence, and is itself checked by internal audit, the third.',
  },
  {
    names: ['Supervisory Return', 'Centralised Information Management System', 'CIMS'],
    what: 'Supervisory returns are the periodic reports on their business and risks that regulated firms must file with the RBI, mostly through its Centralised Information Management System.',
    why: 'The RBI watches firms between inspections through these reports, so late or wrong data can hide trouble until it is large.',
    pointer:
      'Returns are the basis of off-site surveillance, whereas an inspection is on-site supervision.',
  },
  {
    names: [
      'Consolidation of Regulations',
      'Consolidation of Supervisory Instructions',
      'withdrawal of circulars',
      'repeal of circulars',
      'review of circulars',
    ],
    what: 'Consolidation gathers the instructions that a regulator has issued over the years into one set of directions for each subject, and withdraws the old circulars.',
    why: 'A single current text lowers the cost of compliance and removes doubt about which of several overlapping rules applies.',
    pointer:
      'Repealing a circular on consolidation does not undo the action already taken under it.',
  },
  {
    names: ['Trade Relief Measures', 'export credit'],
    what: 'Export credit is the working capital that lenders give exporters, either before shipment to make the goods or afterwards until the buyer pays.',
    why: 'When trade is disrupted, more time to repay keeps sound exporters from being treated as defaulters because of delays that they cannot control.',
    pointer:
      'Packing credit is given before shipment, whereas discounting an export bill is post-shipment credit.',
  },
  {
    names: ['specified non-financial asset', 'SNFA', 'non-banking asset'],
    what: 'A lender sometimes takes over a defaulter’s immovable property in settlement of a bad loan, and then holds it as a non-financial asset until it is sold.',
    why: 'Property is hard to value and to sell, so the RBI’s rules stop lenders from using it to hide losses or from holding it indefinitely.',
    pointer:
      'Property taken over in settlement of a debt is no longer collateral, since the lender now owns it.',
  },
  {
    names: ['relief measures by banks'],
    ambiguousNames: ['natural calamity', 'calamity'],
    context: /Reserve\s+Bank/,
    what: 'After a flood, drought or other calamity, the RBI lets lenders reschedule the loans of affected borrowers and give them fresh credit.',
    why: 'Borrowers who were paying on time should not be marked as defaulters for a loss beyond their control, or be cut off from credit when they most need it.',
    pointer: 'Rescheduling gives more time to repay, whereas a waiver cancels the debt.',
  },
  {
    names: ['unsecured advance', 'unsecured loan'],
    what: 'An unsecured loan is one given without any asset that the lender can sell if the borrower fails to repay.',
    why: 'Loans of this kind reach people who own little, but a default can mean a total loss, so the RBI restrains them through ceilings or higher capital.',
    pointer:
      'A higher risk weight does not ban a kind of loan, but makes the lender hold more capital against it.',
  },
];
