<h2 id='chHeading'>Prl. Senior Civil Judge, Mysuru</h2>
<h3>Case Details</h3>
<table class="case_details_table">
<tr><td><label> </label>Case Type</td><td colspan='3'>OS - ORIGINAL SUIT</td></tr>
<tr><td>Filing Number</td><td>913/2022 &nbsp;</td><td>Filing Date</td><td>04-03-2022 &nbsp;</td></tr>
<tr><td>Registration Number</td><td>448/2023</td><td>Registration Date:</td><td>05-01-2023</td></tr>
<tr><td><b>CNR Number</b></td><td><span>KAMS020004482022</span><em> (Note the CNR number)</em></td><td>View QR Code</td></tr>
</table>
<h3>Case Status</h3>
<table>
<tr><td>First Hearing Date</td><td>06th January 2023</td></tr>
<tr><td><label><strong>Next Hearing Date</strong></td><td>22nd April 2025</label></td></tr>
<tr><td>Case Stage</td><td>Evidence</td><td>Sub Stage</td><td>Cross of PW1</td></tr>
<tr><td>Court Number and Judge</td><td> 12-I Addl. Senior Civil Judge</td></tr>
</table>
<h3>Petitioner and Advocate</h3>
<table><tr><td>1) Lakshmi
 Devamma<br />&nbsp;&nbsp;Advocate- K R Shivanna<br />2) Jayamma,&nbsp;&nbsp;Advocate-M Asha Rani<br></td></tr></table>
<h3>Respondent and Advocate</h3>
<table><tr><td>1) ಶ್ರೀನಿವಾಸ ಗೌಡ </tr></table>
<h3>Acts</h3>
<table>
<tr><th>Under Act(s)</th><th>Under Section(s)</th></tr>
<tr><td>Specific Relief Act \</td><td>34,38,</td></tr>
</table>
<h3>Subordinate Court Information</h3>
<table><tr><td>Decision Date</td><td>02-07-2021</td></tr><tr><td>Case Status</td><td>Case disposed</td></tr></table>
<table><tr><td><h2>Case History</h2></td></tr></table>
<table>
<thead><td>Judge</td><td>Business on Date</td><td>Hearing Date</td><td>Purpose of Hearing</td></thead>
<tr><td></td><td></td><td>06-01-2023</td><td>Appearance</td></tr>
<tr><td>Prl. Senior Civil Judge</td><td><a onclick=viewBusiness('1')>06-01-2023</a></td><td>10-03-2025</td><td> Issues</td></tr>
<tr><td>I Addl. Senior Civil Judge</td><td>10-03-2025</td><td>22-04-2025</td><td> Evidence</td></tr>
</table></table>
