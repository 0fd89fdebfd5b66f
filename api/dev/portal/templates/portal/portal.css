* { box-sizing: border-box; }
body { margin: 0; font: 15px/1.4 Arial, sans-serif; color: #212529; background: #fff; }
header { padding: 10px 16px; font-size: 12px; color: #fff; background: #27407a; }
header b { display: block; font-size: 17px; }
main { padding: 4px 16px 16px; }
h1, h2, h3 { margin: 12px 0 8px; font-size: 16px; color: #27407a; }
label { display: block; margin: 10px 0; font-weight: bold; }
input, select { display: block; width: 100%; height: 40px; margin-top: 4px; padding: 0 10px; font: 16px Arial, sans-serif; border: 1px solid #8a929b; border-radius: 4px; }
button { height: 44px; padding: 0 20px; font: inherit; color: #fff; background: #0b5ed7; border: 0; border-radius: 4px; }
table { width: 100%; font-size: 13px; border-collapse: collapse; }
th, td { padding: 4px 6px; text-align: left; border: 1px solid #ced4da; }
ul { padding: 0; list-style: none; }
dialog { width: 85%; border: 0; border-radius: 6px; }
dialog::backdrop { background: #0008; }
object { width: 100%; height: 70vh; }
.alert-danger-cust { padding: 12px; color: #842029; background: #f8d7da; }
