/** A bill whose deadline is on its second page. */
export const TWO_PAGE_BILL = [
  `Birch Plumbing Ltd
4 Mill Lane, Fenmarch FM2 7QT
Ms Anna Weber
12 Orchard Road
Date: 4 January 2027
Invoice
Invoice number: 20417
Dear Ms Weber,
Thank you for your order. We replaced the kitchen tap.
Total due £184.20
Page 1 of 2`,
  `How to pay
Please pay £184.20 by 5 February 2027.
Yours sincerely,
Birch Plumbing Ltd
Page 2 of 2`,
] as const;
